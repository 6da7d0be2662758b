/** What the form of a new route begins with. */
export const NEW_ROUTE = { name: '', plannedStart: '', weekdays: [1, 2, 3, 4, 5] };

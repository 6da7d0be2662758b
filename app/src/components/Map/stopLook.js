/** Which marker a stop gets: `next`, `done`, `skipped`, `faded` or `ahead`. */
export const stopLook = ({ status, next, faded }) => {
  if (faded) return 'faded';
  if (next || status === 'arrived') return 'next';
  return { departed: 'done', skipped: 'skipped' }[status] ?? 'ahead';
};

/** A place as react-native-maps spells it. */
export const coordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

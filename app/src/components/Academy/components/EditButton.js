import { useNavigation } from '@react-navigation/native';

import IconButton from '../../Shared/IconButton.js';

/** The pencil in the pill, which opens `form` on the thing shown. */
const EditButton = ({ label, form, params }) => {
  const navigation = useNavigation();
  return (
    <IconButton icon="pencil" label={label} onPress={() => navigation.navigate(form, params)} />
  );
};

export default EditButton;

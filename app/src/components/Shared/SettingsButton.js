import { useNavigation } from '@react-navigation/native';

import IconButton from './IconButton.js';
import { useT } from '../../state/language.js';

/** The cog at the end of the pill. */
const SettingsButton = () => {
  const t = useT();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
};

export default SettingsButton;

import IconCircle from './IconCircle.js';
import Screen from './Screen.js';
import SettingsButton from './SettingsButton.js';
import { useUser } from '../../state/session.js';

/** The first screen of either role, under the academy's name. */
const HomeScreen = (props) => {
  const user = useUser();
  return (
    <Screen
      title={user?.academyName}
      left={<IconCircle icon="bus-school" tone="brand" />}
      right={<SettingsButton />}
      {...props}
    />
  );
};

export default HomeScreen;

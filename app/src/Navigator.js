import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import academyScreens from './components/Academy/screens.js';
import directorScreens from './components/Director/screens.js';
import messageScreens from './components/Messages/screens.js';
import recordingScreens from './components/Recording/screens.js';
import Settings from './components/Settings/Settings.js';
import SignIn from './components/SignIn/SignIn.js';
import { useCore } from './state/core.js';
import { useLiveUpdates } from './state/live.js';
import { useStage } from './state/stage.js';

const Stack = createNativeStackNavigator();

const { RecordingStart, Recording, RecordingReview, RecordingApproval } = recordingScreens;

/** The screens that each stage can reach. It opens on the first. */
const SCREENS = {
  signIn: { SignIn },
  routes: { RecordingStart, Settings },
  driving: { Settings },
  summary: { Settings },
  recording: { Recording, Settings },
  review: { RecordingReview },
  director: {
    ...directorScreens,
    ...messageScreens,
    ...academyScreens,
    RecordingApproval,
    Settings,
  },
};

const Navigator = () => {
  const { system } = useCore().services;
  const stage = useStage();
  useLiveUpdates();

  useEffect(() => {
    if (stage) system.hideSplash();
  }, [stage, system]);

  if (!stage) return null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={stage}>
        {Object.entries(SCREENS[stage]).map(
          ([name, screen]) => screen && <Stack.Screen key={name} name={name} component={screen} />
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default Navigator;

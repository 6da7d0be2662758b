import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import Academy from './components/Academy/Academy.js';
import Driver from './components/Academy/Drivers/Driver.js';
import DriverForm from './components/Academy/Drivers/DriverForm.js';
import Route from './components/Academy/Routes/Route.js';
import RouteForm from './components/Academy/Routes/RouteForm.js';
import StopForm from './components/Academy/Routes/StopForm.js';
import Student from './components/Academy/Students/Student.js';
import StudentForm from './components/Academy/Students/StudentForm.js';
import DirectorHome from './components/Director/DirectorHome.js';
import DirectorTrip from './components/Director/DirectorTrip.js';
import EarlierTrips from './components/Director/EarlierTrips.js';
import Driving from './components/Driving/Driving.js';
import Thread from './components/Messages/Thread.js';
import Ready from './components/Ready/Ready.js';
import Recording from './components/Recording/Recording.js';
import RecordingApproval from './components/Recording/RecordingApproval.js';
import RecordingReview from './components/Recording/RecordingReview.js';
import RecordingStart from './components/Recording/RecordingStart.js';
import RouteList from './components/RouteList/RouteList.js';
import Settings from './components/Settings/Settings.js';
import SignIn from './components/SignIn/SignIn.js';
import TripPreview from './components/TripPreview/TripPreview.js';
import TripSummary from './components/TripSummary/TripSummary.js';
import { useCore } from './state/core.js';
import { useLiveUpdates } from './state/live.js';
import { useStage } from './state/stage.js';

const Stack = createNativeStackNavigator();

/** The screens that each stage can reach. It opens on the first. */
const SCREENS = {
  signIn: { SignIn },
  routes: { RouteList, TripPreview, RecordingStart, Ready, Settings },
  driving: { Driving, Ready, Settings },
  summary: { TripSummary },
  recording: { Recording, Ready, Settings },
  review: { RecordingReview },
  director: {
    ...{ DirectorHome, DirectorTrip, EarlierTrips, Thread, RecordingApproval, Settings },
    ...{ Academy, Driver, DriverForm, Route, RouteForm, StopForm, Student, StudentForm },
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
        {Object.entries(SCREENS[stage]).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default Navigator;

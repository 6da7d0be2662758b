import { decodePath } from '@majung/rules/path';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import ApproveNewRoute from './ApproveNewRoute.js';
import Placements from './Placements.js';
import RecordingMap from './RecordingMap.js';
import { useFormat, useT } from '../../../state/language.js';
import { useServerAction } from '../../../state/server.js';
import Button from '../../Shared/Button.js';
import ButtonPair from '../../Shared/ButtonPair.js';
import Confirm from '../../Shared/Confirm.js';
import Failure from '../../Shared/Failure.js';
import MapScreen from '../../Shared/MapScreen.js';
import RouteCircle from '../../Shared/RouteCircle.js';
import SheetHeading from '../../Shared/SheetHeading.js';
import TopBar from '../../Shared/TopBar.js';

const Approval = ({ recording, drivers }) => {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, name, routeNumber, route, stops, matches, pathPolyline } = recording;
  const places = useMemo(() => decodePath(pathPolyline), [pathPolyline]);

  // By student: the `order` of a new stop, or null for no ride.
  const [chosen, setChosen] = useState({});
  const students = (route?.students ?? []).map((student) => ({
    ...student,
    order: student.id in chosen ? chosen[student.id] : (matches[student.stopId] ?? undefined),
  }));
  const placements = Object.entries(chosen).map(([studentId, order]) => ({ studentId, order }));

  const reject = useServerAction((api) => api.post(`/recordings/${id}/reject`));
  const approve = useServerAction((api, body) => api.post(`/recordings/${id}/approve`, body));

  return (
    <MapScreen
      sheetShare={0.52}
      map={<RecordingMap places={places} marked={stops} number={routeNumber} old={route} />}
      top={
        <TopBar
          title={name}
          left={<RouteCircle number={routeNumber} />}
          onBack={navigation.goBack}
        />
      }
      header={
        <SheetHeading
          above={`${recording.driverName} · ${format.day(recording.createdAt)}`}
          title={`${format.distance(recording.distanceM)} · ${t('common.stopCount', { count: stops.length })}`}
        />
      }
      footer={
        <>
          <Failure error={approve.error} />
          <ButtonPair>
            <Confirm danger topic="recording.reject" action={reject} onDone={navigation.goBack} />
            {route ? (
              <Button
                icon="check"
                label={t('recording.approve.label')}
                busy={approve.busy}
                disabled={students.some(({ order }) => order === undefined)}
                onPress={() => approve.run({ placements }, navigation.goBack)}
              />
            ) : (
              <ApproveNewRoute
                recording={recording}
                drivers={drivers}
                approve={approve}
                onDone={navigation.goBack}
              />
            )}
          </ButtonPair>
        </>
      }>
      <Placements
        recording={recording}
        students={students}
        onPlace={(studentId, order) => setChosen({ ...chosen, [studentId]: order })}
      />
    </MapScreen>
  );
};

export default Approval;

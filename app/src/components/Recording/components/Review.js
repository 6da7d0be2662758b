import { decodePath } from '@majung/rules/path';
import { recordingFaults } from '@majung/rules/recording';
import { useMemo } from 'react';

import MarkedStops from './MarkedStops.js';
import RecordingMap from './RecordingMap.js';
import { useAction } from '../../../state/action.js';
import { useCore } from '../../../state/core.js';
import { useFormat, useT } from '../../../state/language.js';
import { useRecordedPath } from '../../../state/recording.js';
import Banner from '../../Shared/Banner.js';
import Button from '../../Shared/Button.js';
import ButtonPair from '../../Shared/ButtonPair.js';
import Confirm from '../../Shared/Confirm.js';
import Failure from '../../Shared/Failure.js';
import Inset from '../../Shared/Inset.js';
import Loaded from '../../Shared/Loaded.js';
import MapScreen from '../../Shared/MapScreen.js';
import RouteCircle from '../../Shared/RouteCircle.js';
import SectionTitle from '../../Shared/SectionTitle.js';
import SheetHeading from '../../Shared/SheetHeading.js';
import TopBar from '../../Shared/TopBar.js';
import PinBanner from '../../SignIn/PinBanner.js';
import Problems from '../../Trip/Problems.js';

const Review = ({ trip }) => {
  const t = useT();
  const format = useFormat();
  const { trips } = useCore();
  const query = useRecordedPath(trip);
  const save = useAction(trips.saveRecording);
  const discard = useAction(trips.discardRecording);
  const { plan, recordedStops, endedBy } = trip;
  const { pathPolyline, lengthM = 0 } = query.data ?? {};
  const places = useMemo(() => decodePath(pathPolyline), [pathPolyline]);
  const faults = recordingFaults({ lengthM, stopCount: recordedStops.length });

  return (
    <MapScreen
      map={<RecordingMap places={places} marked={recordedStops} number={plan.routeNumber} />}
      top={
        <>
          <TopBar title={plan.routeName} left={<RouteCircle number={plan.routeNumber} />} />
          <PinBanner />
          <Problems />
        </>
      }
      header={
        <SheetHeading
          above={t('recording.review')}
          title={`${format.distance(lengthM)} · ${t('common.stopCount', { count: recordedStops.length })}`}
        />
      }
      footer={
        <>
          <Failure error={save.error} />
          <ButtonPair>
            <Confirm large danger topic="recording.discard" action={discard} />
            <Button
              large
              label={t('common.save')}
              busy={save.busy}
              disabled={faults.length > 0 || endedBy === 'refused'}
              onPress={save.run}
            />
          </ButtonPair>
        </>
      }>
      <Loaded query={query}>
        {() =>
          faults.length > 0 ? (
            <Inset>
              <Banner tone="warn" text={faults.map((fault) => t(`errors.${fault}`)).join(' ')} />
            </Inset>
          ) : (
            <SectionTitle inset>{t('recording.saveHint')}</SectionTitle>
          )
        }
      </Loaded>
      <MarkedStops stops={recordedStops} />
    </MapScreen>
  );
};

export default Review;

import { NAME_MAX_LENGTH } from '@majung/rules/academyInputs';
import { nameInput } from '@majung/rules/recordingInputs';
import { useState } from 'react';

import { useT } from '../../state/language.js';
import { useTodaysRoutes } from '../../state/routes.js';
import DeniedBanner from '../Ready/DeniedBanner.js';
import StartButton from '../Ready/StartButton.js';
import Card from '../Shared/Card.js';
import Choice from '../Shared/Choice.js';
import Field from '../Shared/Field.js';
import IconCircle from '../Shared/IconCircle.js';
import Row from '../Shared/Row.js';
import Screen from '../Shared/Screen.js';

const STEPS = { drive: 'steering', mark: 'map-marker-plus', review: 'check-decagram' };

/** Which route to record, and how recording goes. */
const RecordingStart = ({ route: { params } }) => {
  const t = useT();
  const { routes } = useTodaysRoutes();
  const [routeId, setRouteId] = useState(params.routeId ?? null);
  const [typed, setTyped] = useState('');
  const name = nameInput.safeParse({ name: typed }).data?.name;
  const options = [
    { value: null, label: t('recording.newRoute') },
    ...routes.map((route) => ({ value: route.id, label: route.name })),
  ];

  return (
    <Screen
      back
      title={t('recording.title')}
      footer={
        <StartButton
          wish={{ kind: 'recording', routeId, name }}
          label={t('recording.start')}
          disabled={!routeId && !name}
        />
      }>
      <DeniedBanner />
      <Card>
        <Choice
          label={t('recording.which')}
          options={options}
          value={routeId}
          onChange={setRouteId}
        />
        {!routeId && (
          <Field
            label={t('academy.route.name')}
            hint={t('recording.nameHint')}
            maxLength={NAME_MAX_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
        )}
      </Card>
      <Card flush>
        {Object.entries(STEPS).map(([step, icon]) => (
          <Row
            key={step}
            left={<IconCircle icon={icon} />}
            title={t(`recording.steps.${step}.title`)}
            detail={t(`recording.steps.${step}.detail`)}
          />
        ))}
      </Card>
    </Screen>
  );
};

export default RecordingStart;

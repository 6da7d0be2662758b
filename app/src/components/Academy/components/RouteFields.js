import { routeDetails } from '@majung/rules/academyInputs';
import { EVERY_WEEKDAY } from '@majung/rules/day';
import { useWatch } from 'react-hook-form';

import FormChoice from './FormChoice.js';
import FormField from './FormField.js';
import { useFormat, useT } from '../../../state/language.js';
import Text from '../../Shared/Text.js';

const { direction, plannedStart } = routeDetails.shape;

/** A route's direction, time, weekdays and driver, for a form on `routeDetails`. */
const RouteFields = ({ control, drivers }) => {
  const t = useT();
  const format = useFormat();
  const values = useWatch({ control });
  // Read back in words, since "330" is easily typed for half past three in the afternoon.
  const { data: time } = plannedStart.safeParse(values.plannedStart);
  const labelled = (topic) => (value) => ({ value, label: t(`${topic}.${value}`) });

  return (
    <>
      <FormChoice
        control={control}
        name="direction"
        label={t('academy.route.direction')}
        problem={t('academy.route.noDirection')}
        options={direction.options.map(labelled('common.direction'))}
      />
      <FormField
        control={control}
        name="plannedStart"
        label={t('academy.route.time')}
        hint={
          time
            ? t('academy.route.leaves', { time: format.time(time) })
            : t('academy.route.timeHint')
        }
        problem={t('academy.route.timeHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormChoice
        multiple
        control={control}
        name="weekdays"
        label={t('academy.route.weekdays')}
        options={EVERY_WEEKDAY.map(labelled('academy.weekday'))}
      />
      {values.weekdays?.length === 0 && (
        <Text role="alert" variant="caption" tone="warn">
          {t('academy.route.restsHint')}
        </Text>
      )}
      <FormChoice
        control={control}
        name="driverId"
        label={t('academy.route.driver')}
        problem={t('academy.route.noDriver')}
        options={drivers
          .filter(({ id, status }) => status !== 'deactivated' || id === values.driverId)
          .map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
    </>
  );
};

export default RouteFields;

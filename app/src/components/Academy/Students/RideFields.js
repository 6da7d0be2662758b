import { useState } from 'react';
import { useController } from 'react-hook-form';

import RideCard from './RideCard.js';
import StopPicker from './StopPicker.js';
import { useT } from '../../../state/language.js';
import Banner from '../../Shared/Banner.js';
import Button from '../../Shared/Button.js';
import IconButton from '../../Shared/IconButton.js';

/** A student's stops: at most one on each route. */
const RideFields = ({ control, routes }) => {
  const t = useT();
  const { field } = useController({ control, name: 'stopIds' });
  const [isPicking, setPicking] = useState(false);
  const stopOn = (route) => route.stops.find(({ id }) => field.value.includes(id));
  const without = (route) => field.value.filter((id) => id !== stopOn(route)?.id);
  const pick = (route, stop) => {
    field.onChange([...without(route), stop.id]);
    setPicking(false);
  };

  const recorded = routes.filter(({ stops }) => stops.length > 0);
  if (recorded.length === 0) return <Banner text={t('academy.student.noRoutes')} />;
  return (
    <>
      {routes.filter(stopOn).map((route) => (
        <RideCard
          key={route.id}
          ride={{ routeNumber: route.number, routeName: route.name, stopName: stopOn(route).name }}
          right={
            <IconButton
              icon="close"
              label={t('academy.student.removeStop', { name: route.name })}
              onPress={() => field.onChange(without(route))}
            />
          }
        />
      ))}
      <Button
        kind="secondary"
        icon="plus"
        label={t('academy.student.addStop')}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <StopPicker routes={recorded} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
};

export default RideFields;

import { useState } from 'react';

import { useT } from '../../../state/language.js';
import Button from '../../Shared/Button.js';
import Dialog from '../../Shared/Dialog.js';
import Option from '../../Shared/Option.js';
import RouteCircle from '../../Shared/RouteCircle.js';

/** First a route, then one of its stops. */
const StopPicker = ({ routes, onPick, onClose }) => {
  const t = useT();
  const [route, setRoute] = useState(null);
  const exit = route
    ? { label: t('academy.student.otherRoute'), onPress: () => setRoute(null) }
    : { label: t('common.cancel'), onPress: onClose };
  return (
    <Dialog
      title={route?.name ?? t('academy.student.whichRoute')}
      onClose={onClose}
      actions={<Button kind="quiet" {...exit} />}>
      {route
        ? route.stops.map((stop, i) => (
            <Option
              key={stop.id}
              title={`${i + 1}. ${stop.name}`}
              onPress={() => onPick(route, stop)}
            />
          ))
        : routes.map((each) => (
            <Option
              key={each.id}
              chevron
              left={<RouteCircle number={each.number} />}
              title={each.name}
              onPress={() => setRoute(each)}
            />
          ))}
    </Dialog>
  );
};

export default StopPicker;

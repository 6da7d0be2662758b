import { useState } from 'react';

import { useT } from '../../../state/language.js';
import Button from '../../Shared/Button.js';
import Dialog from '../../Shared/Dialog.js';
import Option from '../../Shared/Option.js';
import Row from '../../Shared/Row.js';
import SectionTitle from '../../Shared/SectionTitle.js';
import StopList from '../../Trip/StopList.js';

/** Where each student will ride from. Those with no `order` yet stand first, to be placed. */
const Placements = ({ recording: { route, stops }, students, onPlace }) => {
  const t = useT();
  const [chosen, choose] = useState(null);
  const plan = {
    stops: stops.map((stop) => ({ ...stop, id: stop.order })),
    students: students.map((student) => ({ student, stopId: student.order })),
  };

  const row = (student) => (
    <Row
      key={student.id}
      chevron
      barTone={student.order === undefined ? 'danger' : 'brand'}
      title={student.name}
      detail={t('recording.from', {
        name: route.stops.find(({ id }) => id === student.stopId).name,
      })}
      onPress={() => choose(student)}
    />
  );
  const group = (order, topic) => {
    const members = students.filter((student) => student.order === order);
    return (
      members.length > 0 && (
        <>
          <SectionTitle inset>{t(topic)}</SectionTitle>
          {members.map(row)}
        </>
      )
    );
  };
  const placeAt = (order) => () => {
    onPlace(chosen.id, order);
    choose(null);
  };

  return (
    <>
      {group(undefined, 'recording.unplaced')}
      <SectionTitle inset>
        {t(route?.stops.length ? 'recording.newAgainstOld' : 'recording.newStops')}
      </SectionTitle>
      <StopList plan={plan} renderStudent={({ student }) => row(student)} />
      {group(null, 'recording.takenOff')}
      {chosen && (
        <Dialog
          title={t('recording.where', { name: chosen.name })}
          onClose={() => choose(null)}
          actions={
            <>
              <Button kind="danger" label={t('recording.takeOff')} onPress={placeAt(null)} />
              <Button kind="quiet" label={t('common.cancel')} onPress={() => choose(null)} />
            </>
          }>
          {stops.map(({ order, name }) => (
            <Option key={order} title={`${order}. ${name}`} onPress={placeAt(order)} />
          ))}
        </Dialog>
      )}
    </>
  );
};

export default Placements;

import { zodResolver } from '@hookform/resolvers/zod';
import { newRouteDetails } from '@majung/rules/recordingInputs';
import { useForm } from 'react-hook-form';

import RouteFields from '../../Academy/components/RouteFields.js';
import { NEW_ROUTE } from '../../Academy/newRoute.js';
import Confirm from '../../Shared/Confirm.js';

/** Asks when a new route runs. It does so in a dialog, since a keyboard would cover the sheet. */
const ApproveNewRoute = ({ recording: { name, driverId }, drivers, approve, ...confirm }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newRouteDetails),
    defaultValues: { ...NEW_ROUTE, name, driverId },
  });
  const run = (_, finish) => handleSubmit((details) => approve.run(details, finish))();
  return (
    <Confirm
      kind="primary"
      icon="check"
      topic="recording.approve"
      action={{ ...approve, run }}
      {...confirm}>
      <RouteFields control={control} drivers={drivers} />
    </Confirm>
  );
};

export default ApproveNewRoute;

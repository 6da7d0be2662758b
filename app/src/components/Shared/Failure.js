import Banner from './Banner.js';
import { useFailureText } from '../../state/language.js';

/** Why an action failed, or nothing if there is no `error`. */
const Failure = ({ error }) => {
  const failureText = useFailureText();
  return error ? <Banner tone="danger" text={failureText(error)} /> : null;
};

export default Failure;

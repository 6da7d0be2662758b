import Neighbourhood from './Neighbourhood.js';
import RouteDiagram from '../../app/src/components/Map/RouteDiagram.js';

/** The product's route diagram over the made-up neighbourhood: a map with no tile service. */
const DrawnMap = (props) => <RouteDiagram {...props} Backdrop={Neighbourhood} />;

export default DrawnMap;

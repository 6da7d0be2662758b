import DirectorHome from './DirectorHome.js';

export default { DirectorHome };

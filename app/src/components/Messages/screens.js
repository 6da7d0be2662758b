import Thread from './Thread.js';

export default { Thread };

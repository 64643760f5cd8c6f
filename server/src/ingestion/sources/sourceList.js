export { definition as applyhome } from './applyhome/definition.js';
export { definition as gh } from './gh/definition.js';
export { definition as hug } from './hug/definition.js';
export { definition as lh } from './lh/definition.js';
export { definition as myhome } from './myhome/definition.js';
export { definition as seoulYouth } from './seoulYouth/definition.js';
export { definition as sh } from './sh/definition.js';

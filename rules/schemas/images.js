import { number, object } from 'yup';
import { problem } from '../problems.js';

const fraction = () => number().typeError(problem('bad_crop'));

export const cropQuery = object({
  x: fraction(),
  y: fraction(),
  width: fraction(),
  height: fraction(),
});

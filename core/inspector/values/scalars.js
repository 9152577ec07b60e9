import { variant } from '../../formats/variant.js';
import { tidy } from '../../view/matrices.js';

export const int = (value) => variant('int', value);

/** For a number that we worked out, without the noise of the arithmetic. */
export const float = (value) => variant('float', tidy(value));

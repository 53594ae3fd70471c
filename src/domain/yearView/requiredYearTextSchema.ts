import * as z from 'zod';

import { yearTextSchema } from '../schemas/fieldSchemas';

/** Reads the text of a year input that cannot be left blank. */
export const requiredYearTextSchema = yearTextSchema.pipe(z.number('Enter a year'));

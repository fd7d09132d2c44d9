import { createContext, useContext } from 'react';
import { createFormatter, type Formatter } from '../domain/createFormatter';

export const FormatterContext = createContext(
  createFormatter('en-US', 'US', false),
);

export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}

import { systemLinks } from '../services/systemLinks';

export function useSystemLinks(): typeof systemLinks {
  return systemLinks;
}

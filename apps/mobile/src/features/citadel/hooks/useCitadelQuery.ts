import type { Citadel } from '@portico/core';

import { CITADEL_TOPICS, getCitadel } from '../../../db/citadelRepository';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useCitadelQuery(): Citadel {
  return useStoreQuery({ queryKey: ['citadel'], topics: CITADEL_TOPICS, readData: getCitadel });
}

import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  type ImageImportOutcome,
  type ImageImportSource,
  importFloorImage,
} from '@/modules/sites/floor-image-import';

import { useServices } from './app-context';

const MUTATION_KEY = ['importFloorImage'];

export function useFloorImageImport(): UseMutationResult<
  ImageImportOutcome,
  Error,
  ImageImportSource
> {
  const services = useServices();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (source) => importFloorImage(services, source),
    // An outcome holds up to 8 MB of base64.
    gcTime: 0,
  });
}

export function useIsImportingFloorImage(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

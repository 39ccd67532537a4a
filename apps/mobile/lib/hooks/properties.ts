import { useQuery } from '@tanstack/react-query';
import { propertiesApi } from '@/lib/api/properties';

export const useProperty = (id: string) =>
  useQuery({
    queryKey: ['property', id],
    queryFn: () => propertiesApi.read(id),
    meta: { topics: ['property'], propertyId: id },
  });

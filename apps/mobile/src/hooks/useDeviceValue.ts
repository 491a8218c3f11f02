import { type DeviceValue, getDeviceValue, setDeviceValue } from '../db/deviceValueRepository';
import { useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useDeviceValue<Value>(
  definition: DeviceValue<Value>,
): [Value, (value: Value) => void] {
  const currentValue = useStoreQuery({
    queryKey: [definition.key],
    topics: [definition.key],
    readData: (store) => getDeviceValue(store, definition),
  });
  const { mutate } = useStoreMutation((store, value: Value) =>
    setDeviceValue(store, definition, value),
  );
  return [currentValue, mutate];
}

import {
  type DeviceValueKey,
  eraseUserRows,
  ERASURE_STAGE,
  truncateWriteAheadLog,
} from '../../db/accountErasureRepository';
import { getDeviceValue, setDeviceValue } from '../../db/deviceValueRepository';
import type { LocalStore } from '../../db/LocalStore';
import { logWarning } from '../../logger';
import type { AppDependencies } from '../../platform/dependencies';

/** A failed step is not repeated at a later launch, where it would erase newer data. */
async function runOptionalStep(runStep: () => unknown): Promise<void> {
  try {
    await runStep();
  } catch (error) {
    logWarning('An erasure step failed', error);
  }
}

/** Removes the user's data from the device. */
export class DataEraser {
  constructor(
    private readonly store: LocalStore,
    private readonly dependencies: AppDependencies,
    private readonly resetPodcast: () => void,
  ) {}

  async eraseData(retainedKeys: readonly DeviceValueKey[] = []): Promise<void> {
    // A loaded player would write its position to the erased database.
    await runOptionalStep(this.resetPodcast);
    eraseUserRows(this.store, retainedKeys);
    await this.eraseResidualData();
  }

  /** Completes an erasure that was interrupted after its rows were deleted. */
  async eraseResidualData(): Promise<void> {
    const { store, dependencies } = this;
    if (getDeviceValue(store, ERASURE_STAGE) !== 'rowsErased') {
      return;
    }
    const steps = [
      () => truncateWriteAheadLog(store),
      () => dependencies.fileTransfer.deleteTemporaryFiles(),
      () => dependencies.notificationScheduler.clearNotifications(),
      () => dependencies.pushGateway.unregister(),
    ];
    await Promise.all(steps.map(runOptionalStep));
    setDeviceValue(store, ERASURE_STAGE, null);
  }
}

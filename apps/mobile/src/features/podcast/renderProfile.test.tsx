import { Profiler, type ReactElement, type ReactNode } from 'react';

import { getEpisode } from '../../../test/builders/episode';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { pressButton } from '../../../test/interactions';
import { advancePlayback, openEpisode } from '../../../test/podcast';
import { renderApp } from '../../../test/renderApp';
import type * as TextModule from '../../components/Text';

// Every screen and card renders through Text, so its commits identify what re-rendered.
jest.mock('../../components/Text', () => ({ Text: mockProfiledText }));

const SCRUBBER_OR_SKIP_TEXT = /^(−?\d+:\d\d|15)$/;
const PROFILED_DURATION_SEC = 12;
const committedTexts: ReactNode[] = [];

function mockProfiledText(props: TextModule.TextProps): ReactElement {
  const { Text } = jest.requireActual<typeof TextModule>('../../components/Text');
  return (
    <Profiler id="Text" onRender={() => committedTexts.push(props.children)}>
      <Text {...props} />
    </Profiler>
  );
}

/** Profiles an interval that includes three database writes and no change of the minutes left. */
async function profilePlayback(device: TestDevice): Promise<void> {
  await advancePlayback(device, getEpisode(1).durationSec - 180);
  committedTexts.length = 0;
  for (let elapsedSec = 0; elapsedSec < PROFILED_DURATION_SEC; elapsedSec += 1) {
    await advancePlayback(device, 1);
  }
}

describe('playback progress', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = createTestDevice();
    await renderApp(device);
    await openEpisode(1);
    await pressButton('Play');
  });

  it('re-renders only the player controls on the Episode screen', async () => {
    await profilePlayback(device);

    expect(committedTexts.length).toBeGreaterThanOrEqual(PROFILED_DURATION_SEC);
    expect(committedTexts.map(String).filter((text) => !SCRUBBER_OR_SKIP_TEXT.test(text))).toEqual(
      [],
    );
  });

  it('re-renders no text of Today, the Library or the tab bar', async () => {
    await pressButton('Back');

    await profilePlayback(device);

    expect(committedTexts).toEqual([]);
  });
});

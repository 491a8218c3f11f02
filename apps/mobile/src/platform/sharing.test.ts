import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createExpoSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: () => Promise.resolve('file:///cache/card.png'),
}));

describe('Expo sharing', () => {
  it('shares text through React Native', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await createExpoSharing().shareText('Quote');

    expect(shareSpy).toHaveBeenCalledWith({ message: 'Quote' });
  });

  it('shares a captured view as a PNG file', async () => {
    await createExpoSharing().shareViewImage({ current: null });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', { mimeType: 'image/png' });
  });
});

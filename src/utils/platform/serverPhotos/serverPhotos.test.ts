import { renderHook } from '@testing-library/react-native';
import { Image } from 'react-native';
import { serverPhotos, useServerPhoto } from '.';
import { phone } from '../../../../jest/phone';

const photo = { photoPath: 'abc.jpg', size: 'card', sessionToken: 'secret' } as const;
const uri = 'http://127.0.0.1:3000/media/abc.jpg?size=card';
const headers = { Authorization: 'Bearer secret' };

test('shows and prefetches the same address, with the token in a header', async () => {
  const measure = jest.spyOn(Image, 'getSizeWithHeaders') as jest.Mock;
  measure.mockRejectedValue(new Error('Offline'));

  serverPhotos.prefetch(photo);
  const { result } = await renderHook(() => useServerPhoto(photo));

  expect(result.current).toEqual({ uri, headers });
  expect(measure).toHaveBeenCalledWith(uri, headers);
});

test("forgetting photos empties the system's image cache", () => {
  serverPhotos.forget();
  expect(phone().PhotoCache.clear).toHaveBeenCalledTimes(1);
});

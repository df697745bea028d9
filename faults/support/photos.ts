import { photo, type Client } from '../../server/testing/client';
import { aJpeg } from '../../server/testing/pictures';

export async function postPhotoPoll(author: Client) {
  const path = await author.upload(await aJpeg());
  return { ...(await author.post({ optionA: photo(path) })), path };
}

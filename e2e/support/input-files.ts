import bedroomPhoto from '@dev/samples/bedroom-photo.json';

export const SAMPLE_PHOTO = {
  name: 'bedroom.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from(bedroomPhoto.base64, 'base64'),
};

export const TEXT_FILE = {
  name: 'shopping-list.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Milk, eggs, bread and a bunch of thyme'),
};

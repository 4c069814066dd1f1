/** A grey JPEG of 16 × 8 pixels. Its EXIF data rotates it by 90° and holds `metadata`. */
export const ROTATED_PHOTO = {
  uri: 'data:image/jpeg;base64,/9j/4QA7RXhpZgAATU0AKgAAAAgAAgEOAAIAAAANAAAAJgESAAMAAAABAAYAAAAAAABwcml2YXRlIG5vdGUA/9sAQwBQNzxGPDJQRkFGWlVQX3jIgnhubnj1r7mRyP///////////////////////////////////////////////////8AACwgACAAQAQERAP/EABQAAQAAAAAAAAAAAAAAAAAAAAD/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AA//2Q==',
  width: 8,
  height: 16,
  metadata: 'private note',
};

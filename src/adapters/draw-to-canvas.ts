/** Draws `image` at the given pixel size on white, since JPEG would turn transparency black. */
export function drawToCanvas(
  image: CanvasImageSource,
  size: { width: number; height: number },
): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = size.width;
  canvas.height = size.height;
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context is available for a ${size.width} x ${size.height} canvas.`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  return canvas;
}

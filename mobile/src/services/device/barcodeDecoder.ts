/** A phone's decoder is part of the app and needs no setting up. */
export function prepareBarcodeDecoder(): void {}

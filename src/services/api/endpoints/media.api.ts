import type {FilePart} from '../../platform';
import {uploadPhoto, type Photo} from '../generated';

interface UploadOptions {
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export async function uploadPhotoFile(
  file: FilePart,
  {signal, onProgress}: UploadOptions,
): Promise<Photo> {
  // React Native's FormData takes `{uri, name, type}` where the generated types say Blob.
  const part = file as Blob;
  const formData = new FormData();
  formData.append('file', part);

  const {data} = await uploadPhoto({
    body: {file: part},
    // The generated serializer would turn that object into a JSON string.
    bodySerializer: () => formData,
    headers: {'Content-Type': 'multipart/form-data'},
    signal,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
  return data;
}

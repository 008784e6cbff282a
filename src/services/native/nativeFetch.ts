import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';

import { uploadForm } from '@/services/api/uploadForm';
import type { FetchInit } from '@/services/device/types';

/** React Native's `XMLHttpRequest` takes a file as `{uri, name, type}`, and Expo's fetch as a `File`. */
function convertFileParts(form: FormData): FormData {
  const convertedForm = new FormData();
  form.forEach((value: unknown, name) => {
    const part =
      value instanceof File
        ? { uri: value.uri, name: value.name, type: 'application/octet-stream' }
        : value;
    convertedForm.append(name, part as Blob);
  });
  return convertedForm;
}

export function nativeFetch(url: string, init: FetchInit): Promise<Response> {
  return init.onUploadProgress && init.body instanceof FormData
    ? uploadForm(url, convertFileParts(init.body), init)
    : fetch(url, init);
}

import { File } from 'expo-file-system';

import { nativeFetch } from './nativeFetch';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    name = 'pelanggan.csv';
    uri: string;
    constructor(fileUri: string) {
      this.uri = fileUri;
    }
  },
}));

// Node's FormData turns an object part into a string, and React Native's keeps it.
globalThis.FormData = class extends Map {
  append = this.set;
};

function startUpload() {
  const request = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: () => request.onabort(),
    getResponseHeader: () => 'application/json',
  };
  globalThis.XMLHttpRequest = jest.fn(() => request);
  const body = new FormData();
  body.append('file', new File('file:///cache/pelanggan.csv'));
  const controller = new AbortController();
  const onUploadProgress = jest.fn();
  const response = nativeFetch('http://127.0.0.1:8000/subscribers/import', {
    body,
    signal: controller.signal,
    onUploadProgress,
  });
  return { request, controller, onUploadProgress, response };
}

it("sends a file as React Native's form part", () => {
  const { request } = startUpload();

  expect(request.send.mock.calls[0][0].get('file')).toEqual({
    uri: 'file:///cache/pelanggan.csv',
    name: 'pelanggan.csv',
    type: 'application/octet-stream',
  });
});

it('reports the fraction of bytes sent', () => {
  const { request, onUploadProgress } = startUpload();

  request.upload.onprogress({ loaded: 250, total: 1000 });

  expect(onUploadProgress).toHaveBeenCalledWith(0.25);
});

it('rejects when its signal aborts', async () => {
  const { controller, response } = startUpload();

  controller.abort();

  await expect(response).rejects.toThrow(TypeError);
});

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { clearCachedExports, pickFile, shareFile } from '@Services/Transfer/files';
import { SIZE_LIMIT_BYTES } from '@Services/Transfer/fileTypes';

// expo-file-system runs on its own in-memory mock, which jest-expo supplies.
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const TEXT = '{"title":"שלום 🎉"}';

const share = (name) => shareFile(TEXT, name, 'application/json');

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name));

function offerFile(fields = {}) {
  const file = new File(Paths.document, 'picked.json');
  file.write(TEXT);
  const asset = { name: 'mine.json', uri: file.uri, size: file.size, ...fields };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  clearCachedExports();
});

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test('the share sheet gets a JSON file in the cache that holds the text', async () => {
    let shared;
    Share.open.mockImplementation(async (options) => {
      shared = { ...options, text: await new File(options.url).text() };
      return { success: true };
    });
    expect(await share('planner.json')).toBe(true);
    expect(shared).toEqual({
      url: `${Paths.cache.uri}backups/planner.json`,
      type: 'application/json',
      failOnCancel: false,
      text: TEXT,
    });
  });

  test('a dismissed sheet gives false', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    expect(await share('planner.json')).toBe(false);
  });

  test('an export stays in the cache only while another app may read it', async () => {
    Share.open.mockResolvedValue({ success: true });
    await share('first.json');
    await share('second.json');
    expect(filesIn(Paths.cache)).toEqual(os === 'android' ? ['second.json'] : []);
    clearCachedExports();
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test('a failed share is reported and leaves no file', async () => {
    Share.open.mockRejectedValue(new Error('No activity'));
    await expect(share('planner.json')).rejects.toThrow('No activity');
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test("a picked file is read uncopied, and only iOS's temporary copy is removed", async () => {
    const file = offerFile();
    expect(await pickFile()).toEqual({ name: 'mine.json', bytes: new TextEncoder().encode(TEXT) });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
    expect(file.exists).toBe(os === 'android');
  });

  test('a cancelled picker gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile()).toBeNull();
  });

  test.each([SIZE_LIMIT_BYTES + 1, null])('a large file of size %s is not read', async (size) => {
    const file = offerFile({ size });
    if (size === null) file.write(new Uint8Array(SIZE_LIMIT_BYTES + 1));
    const bytes = jest.spyOn(File.prototype, 'bytes');
    await expect(pickFile()).rejects.toThrow('The limit is 80 MB');
    expect([bytes.mock.calls, file.exists]).toEqual([[], os === 'android']);
  });
});

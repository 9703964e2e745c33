import { getDocumentAsync } from 'expo-document-picker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';

import { Section } from '@/components/ui/Section';
import { expoFilePicker } from '@/services/file-picker/expo-document-picker-adapter';
import type { FilePicker } from '@/services/file-picker/file-picker';

import { DevChoice } from '../panel/DevChoice';
import { createSampleGpxFiles } from '../sample-data/sample-gpx-files';
import type { ScenarioFactory } from './scenario';

const usesSampleFilesState = createStore<boolean>(() => false);

/** In a browser the picker is a file input, and expo-file-system cannot read its files. */
const browserFilePicker: FilePicker = {
  async pickFiles() {
    const { output } = await getDocumentAsync({ multiple: true, base64: false });
    return Array.from(output ?? [], (file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: () => undefined,
    }));
  },
};

const systemFilePicker = Platform.OS === 'web' ? browserFilePicker : expoFilePicker;

function ImportPanel(): ReactNode {
  return (
    <Section title="Import">
      <DevChoice
        label="“Choose files” returns sample files"
        values={[false, true]}
        value={useStore(usesSampleFilesState)}
        onChange={usesSampleFilesState.setState}
      />
    </Section>
  );
}

export const createTransferScenarios: ScenarioFactory = () => ({
  services: {
    filePicker: {
      pickFiles: () =>
        usesSampleFilesState.getState()
          ? Promise.resolve(createSampleGpxFiles())
          : systemFilePicker.pickFiles(),
    },
  },
  panel: <ImportPanel />,
  testControls: { setUsesSampleFiles: usesSampleFilesState.setState },
});

import { createRoot } from 'react-dom/client';
import type { ChooseFile, PickerSource } from '../fakes/pickers';

const pickers: Record<
  PickerSource,
  { title: string; accept: string; sampleName: string }
> = {
  document: {
    title: 'Files',
    accept: '.pdf,.jpg,.jpeg,.png,.heic',
    sampleName: 'water-bill.pdf',
  },
  photo: {
    title: 'Photo library',
    accept: 'image/*,.heic',
    sampleName: 'energy-bill.png',
  },
  camera: { title: 'Camera', accept: 'image/*', sampleName: 'photo.jpg' },
  spreadsheet: {
    title: 'Files',
    accept: '.xlsx,.csv',
    sampleName: 'institutions.csv',
  },
};

/** The sample bill is for Flat 2, so an address that matches it differs from this one. */
const otherFlatQuery = new URLSearchParams(
  ['Flat 8', '48 Alder Grove', 'Bristol BS6 5QT'].map(line => [
    'addressLine',
    line,
  ]),
);

interface PickerDialogProps {
  source: PickerSource;
  onResult: (file: Promise<File> | File | null) => void;
}

async function fetchSample(
  name: string,
  query = new URLSearchParams(),
): Promise<File> {
  const response = await fetch(`/dev/samples/${name}?${query}`);
  if (!response.ok) {
    throw new Error(`GET /dev/samples/${name} returned ${response.status}`);
  }
  const content = await response.blob();
  return new File([content], name, { type: content.type });
}

function PickerDialog({ source, onResult }: PickerDialogProps) {
  const { title, accept, sampleName } = pickers[source];
  return (
    <dialog
      className="picker"
      aria-label={title}
      ref={dialog => dialog?.showModal()}
      onClose={() => onResult(null)}
    >
      <h2>{title}</h2>
      {source !== 'spreadsheet' && (
        <p>
          The sample is Maya Okafor’s bill for 48 Alder Grove, Flat 2, Bristol
          BS6 5QT.
        </p>
      )}
      <button onClick={() => onResult(fetchSample(sampleName))}>
        Use the sample, {sampleName}
      </button>
      {source === 'document' && (
        <button
          onClick={() =>
            onResult(fetchSample('energy-bill.pdf', otherFlatQuery))
          }
        >
          Use a bill for Flat 8, energy-bill.pdf
        </button>
      )}
      <label>
        Choose a file from disk
        <input
          type="file"
          accept={accept}
          onChange={event => onResult(event.target.files?.[0] ?? null)}
        />
      </label>
      <button onClick={() => onResult(null)}>Cancel</button>
    </dialog>
  );
}

/** Renders in its own React root, as a system picker is drawn outside the app. */
export const chooseFileInDialog: ChooseFile = source =>
  new Promise(resolve => {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    root.render(
      <PickerDialog
        source={source}
        onResult={file => {
          root.unmount();
          container.remove();
          resolve(file);
        }}
      />,
    );
  });

import {StateCheckbox} from './controls';

export function ExportSection({services: {pdfRenderer}}) {
  return (
    <section>
      <h2>Export</h2>
      <StateCheckbox
        label="PDF rendering fails"
        state={pdfRenderer.state}
        stateKey="isFailing"
      />
    </section>
  );
}

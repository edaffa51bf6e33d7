import './proof.css';
import { Button } from '@mantine/core';
import { Printer } from 'lucide-react';
import { isCompleted } from '../../../contract/taskStates.js';
import { useTask } from '../api/tasks.js';
import { useWithFilters } from '../tasks/useWithFilters.js';
import { Loaded } from '../widgets/Loaded.jsx';
import { Notice } from '../widgets/Notice.jsx';
import { Page } from '../widgets/Page.jsx';
import { ProofSheet } from './ProofSheet.jsx';

const printWithPhotos = async () => {
  await Promise.allSettled([...document.images].map(image => image.decode()));
  window.print();
};

const Proof = ({ task }) => (
  <Page
    title={`Proof of delivery ${task.reference}`}
    back={{
      href: useWithFilters()(`/tasks/${task.id}`),
      label: 'Back to the task',
    }}
    actions={
      isCompleted(task) && (
        <Button leftSection={<Printer size={18} />} onClick={printWithPhotos}>
          Print or save as PDF
        </Button>
      )
    }
  >
    {isCompleted(task) ? (
      <ProofSheet task={task} />
    ) : (
      <Notice tone="warning">
        Only a completed task has a proof of delivery.
      </Notice>
    )}
  </Page>
);

const ProofPage = ({ params }) => (
  <Loaded query={useTask(params.id)}>{task => <Proof task={task} />}</Loaded>
);

export default ProofPage;

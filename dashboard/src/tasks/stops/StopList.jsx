import './stops.css';
import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import {
  arrayMove,
  SortableContext,
  sortableKeyboardCoordinates,
  useSortable,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { memo } from 'react';
import { isInProgress } from '../../../../contract/taskStates.js';
import { FlagChips, StatusChip } from '../TaskChips.jsx';
import { TaskLink } from '../TaskLink.jsx';
import { TimeWindow } from '../TimeWindow.jsx';

const KEYBOARD = {
  coordinateGetter: sortableKeyboardCoordinates,
  scrollBehavior: 'auto',
};

// Every row is drawn again at each step of a drag, but not this part of it.
const StopDetails = memo(({ task, now }) => (
  <>
    <div>
      <TaskLink task={task} className="text-link one-line" />
      <bdi className="note one-line">{task.address}</bdi>
    </div>
    <div className="chips">
      {isInProgress(task) && <StatusChip task={task} />}
      <FlagChips task={task} />
      <span className="note">
        <TimeWindow task={task} now={now} />
      </span>
    </div>
  </>
));

const Stop = memo(({ task, now }) => {
  const { setNodeRef, attributes, listeners, transform, transition } =
    useSortable({ id: task.id });
  return (
    <li
      ref={setNodeRef}
      className="stop"
      style={{
        transform: transform && `translateY(${transform.y}px)`,
        transition,
      }}
    >
      <button
        type="button"
        aria-label={`Move ${task.reference}`}
        {...attributes}
        {...listeners}
      />
      <b>{task.stop ?? '–'}</b>
      <StopDetails task={task} now={now} />
    </li>
  );
});

export const StopList = ({ tasks, now, onReorder }) => {
  const sensors = useSensors(
    useSensor(PointerSensor),
    useSensor(KeyboardSensor, KEYBOARD),
  );
  const ids = tasks.map(task => task.id);
  const indexOf = item => ids.indexOf(item?.id);

  // The library's own announcements read out ids.
  const announce =
    verb =>
    ({ active, over }) =>
      `${tasks[indexOf(active)]?.reference} ${verb} place ${indexOf(over ?? active) + 1} of ${ids.length}`;
  const announcements = {
    onDragStart: announce('picked up from'),
    onDragOver: announce('is at'),
    onDragEnd: announce('put at'),
    onDragCancel: ({ active }) => announce('stays at')({ active }),
  };
  const drop = ({ active, over }) => {
    const [from, to] = [active, over].map(indexOf);
    if (from >= 0 && to >= 0 && from !== to) {
      onReorder(arrayMove(ids, from, to));
    }
  };

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{ announcements }}
      onDragEnd={drop}
    >
      <SortableContext items={ids} strategy={verticalListSortingStrategy}>
        <ol className="stops">
          {tasks.map(task => (
            <Stop key={task.id} task={task} now={now} />
          ))}
        </ol>
      </SortableContext>
    </DndContext>
  );
};

export function sortTasks(tasks) {
  return [...tasks].sort((first, second) => first.sortOrder - second.sortOrder);
}

/** Returns the `sortOrder` that puts a new task after `orderedTasks`. */
export function getNextSortOrder(orderedTasks) {
  return (orderedTasks.at(-1)?.sortOrder ?? -1) + 1;
}

/** Returns the tasks whose `sortOrder` changes when the task at `fromIndex` moves to `toIndex`. */
export function reorderTasks(orderedTasks, fromIndex, toIndex) {
  const tasks = [...orderedTasks];
  tasks.splice(toIndex, 0, ...tasks.splice(fromIndex, 1));
  return tasks.flatMap((task, sortOrder) =>
    task.sortOrder === sortOrder ? [] : {...task, sortOrder},
  );
}

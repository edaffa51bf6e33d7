// A browser has no map of its own, and the product uses no tile service.
export const canShowMap = false;

const TaskMap = () => null;

export default TaskMap;

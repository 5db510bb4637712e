import {loadJobFile} from '../../services/jobs';
import {useLoaded} from '../../store/useLoaded';

async function loadMenu(jobId, menuId) {
  const jobFile = await loadJobFile(jobId);
  const menu = jobFile?.menus.find(({id}) => id === menuId);
  return menu ? {jobFile, menu} : null;
}

export const useMenu = ({jobId, menuId}) => useLoaded(loadMenu, jobId, menuId);

import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import {
  A4_PAPER,
  getRegionPaper,
  type Paper,
} from '../../../export/page/paper';

/** Returns the paper of the device's region, or A4 while the region is unknown. */
export function usePaper(): Paper {
  const { deviceShell } = useServices();
  const [paper, setPaper] = useState(A4_PAPER);
  useEffect(() => {
    deviceShell.getRegionCode().then(
      regionCode => setPaper(getRegionPaper(regionCode)),
      () => setPaper(A4_PAPER),
    );
  }, [deviceShell]);
  return paper;
}

const OPERATIONS_BY_SERVICE = {
  sqlDriver: ['executeBatch'],
  imageResizer: ['resizeImage'],
  zipArchiver: ['createZip', 'extractZip', 'getUncompressedBytes'],
  fileSystem: [
    'copyFile',
    'createDirectory',
    'deletePath',
    'getFileSize',
    'getFreeBytes',
    'listDirectory',
    'pathExists',
    'readBytes',
    'readText',
    'writeText',
  ],
};

/** Numbers the database writes and file operations, and rejects those that `isFailing` selects. */
export function injectFaults(services, isFailing) {
  const counts = { operationCount: 0, commitCount: 0 };

  function interceptOperation(service, methodName) {
    const runOperation = service[methodName];
    service[methodName] = async (...parameters) => {
      const operationIndex = counts.operationCount;
      counts.operationCount += 1;
      if (isFailing(operationIndex)) {
        throw new Error(`Injected fault: methodName=${methodName}, index=${operationIndex}`);
      }
      const result = await runOperation(...parameters);
      counts.commitCount += Number(methodName === 'executeBatch');
      return result;
    };
    return () => (service[methodName] = runOperation);
  }

  const restoreFunctions = Object.entries(OPERATIONS_BY_SERVICE).flatMap(([name, methodNames]) =>
    methodNames.map(methodName => interceptOperation(services[name], methodName)),
  );
  return function removeFaults() {
    restoreFunctions.forEach(restoreMethod => restoreMethod());
    return counts;
  };
}

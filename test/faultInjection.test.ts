import { createTestServices } from './fakes/createTestServices';
import { failEachStep, injectFault } from './faultInjection';

async function arrange() {
  const services = createTestServices();
  return { services, connection: await services.sqlite.open() };
}

describe('injectFault', () => {
  it('fails only the first step that matches the pattern', async () => {
    const { services, connection } = await arrange();
    await injectFault(services, { pattern: /2/ });

    const results = await Promise.allSettled(
      ['SELECT 1', 'SELECT 2', 'SELECT 2'].map(sql => connection.execute(sql, [])),
    );

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('does not run the failed step', async () => {
    const { services } = await arrange();
    await injectFault(services, { error: new Error('EIO') });

    await expect(services.fileSystem.createDirectory('/output')).rejects.toThrow('EIO');

    expect(await services.fileSystem.exists('/output')).toBe(false);
  });
});

describe('failEachStep', () => {
  it('fails every step except ROLLBACK, in order', async () => {
    const failedSteps = [];

    await failEachStep({
      arrange,
      async act({ services, connection }) {
        await connection.execute('BEGIN', []);
        await services.fileSystem.createDirectory('/output');
        await connection.execute('ROLLBACK', []);
      },
      assert(_state, { failedStep }) {
        failedSteps.push(failedStep);
      },
    });

    expect(failedSteps).toEqual(['BEGIN', 'createDirectory /output']);
  });

  it('names the step whose assertion fails', async () => {
    const result = failEachStep({
      arrange,
      act: ({ connection }) => connection.execute('SELECT 1', []),
      assert: (_state, { isRejected }) => expect(isRejected).toBe(false),
    });

    await expect(result).rejects.toThrow('stepIndex 0: SELECT 1');
  });

  it('rejects an operation that has no step', async () => {
    const result = failEachStep({ arrange, act: async () => undefined, assert: jest.fn() });

    await expect(result).rejects.toThrow('no matching database or file step');
  });
});

/** react-native-nitro-sqlite's C++, over real SQLite in memory. */
import initSqlJs, {
  type Database,
  type SqlJsStatic,
  type SqlValue,
} from 'sql.js';

type Command = { query: string; params?: SqlValue[] | SqlValue[][] };

let sqlJs: SqlJsStatic;
let connection: Database;
/** Static in C++, so it outlives the JavaScript runtime. */
let isOpen: boolean;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(() => {
  isOpen = false;
});

function execute(_name: string, sql: string, params?: SqlValue[]): object {
  const results: object[] = [];
  connection.each(sql, params ?? [], row => results.push(row), jest.fn());
  return { results };
}

/** A list of lists is tried first, so `[]` means "run it no times". */
function runsOf({ params }: Command): unknown[] {
  return params?.every(Array.isArray) ? params : [params];
}

export const mockSqlite = {
  open: jest.fn(() => {
    if (isOpen) {
      throw new Error('Database is already open.');
    }
    isOpen = true;
    connection = new sqlJs.Database();
  }),
  close(): void {
    if (!isOpen) {
      throw new Error('Database is not open');
    }
    isOpen = false;
  },
  execute,
  executeAsync: async (...call: Parameters<typeof execute>) => execute(...call),
  async executeBatchAsync(_name: string, commands: Command[]): Promise<void> {
    if (commands.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    connection.run('BEGIN EXCLUSIVE TRANSACTION');
    try {
      for (const command of commands) {
        runsOf(command).forEach(params =>
          connection.run(command.query, params as SqlValue[]),
        );
      }
      connection.run('COMMIT');
    } catch (error) {
      // SQLite may have rolled back already.
      await mockSqlite.executeAsync('', 'ROLLBACK').catch(jest.fn());
      throw error;
    }
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSqlite },
}));

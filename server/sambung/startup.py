"""What a process does before and while it serves: back up, migrate, listen."""

import gc
import logging

import uvicorn

from sambung.app import create_app
from sambung.backups.automatic import BackupKind, create_automatic_backup
from sambung.context import AppContext
from sambung.migrations.runner import get_current_revision, is_migration_pending, migrate_database
from sambung.models.subscriber_trigrams import repair_trigram_index
from sambung.process_lock import lock_data_directory
from sambung.request_log import RequestLogMiddleware

# Longer than a proxy keeps an idle connection, so that the proxy is the one to close it.
KEEP_ALIVE_TIMEOUT_SEC = 130
SHUTDOWN_TIMEOUT_SEC = 30
MAX_WEBSOCKET_MESSAGE_SIZE = 64 * 1024
# With the default of 700, a request's live objects are traversed several times before it ends.
GC_ALLOCATION_THRESHOLD = 20_000

logger = logging.getLogger(__name__)


def upgrade_database(context: AppContext) -> None:
    """Run pending migrations, after a backup. The caller holds the data directory's lock."""
    engine = context.database.engine
    if not is_migration_pending(engine):
        return
    if context.config.uses_sqlite and get_current_revision(engine) is not None:
        create_automatic_backup(context.config, BackupKind.PRE_MIGRATION, context.clock.now())
    migrate_database(engine)
    logger.info("Migrated the database to revision %s", get_current_revision(engine))


def ensure_database_is_current(context: AppContext) -> None:
    """Take the lock only if a migration is pending, so that a command can run beside the server."""
    if is_migration_pending(context.database.engine):
        with lock_data_directory(context.config):
            upgrade_database(context)


def prepare_database(context: AppContext) -> None:
    """Make the schema and the search index current. The caller holds the data directory's lock."""
    upgrade_database(context)
    with context.database.write() as session:
        repair_trigram_index(session.connection())


def run_server(context: AppContext, *, host: str, port: int) -> None:
    with lock_data_directory(context.config):
        prepare_database(context)
        logger.info(
            "Starting on %s port %d with data in %s",
            host,
            port,
            context.config.data_directory.resolve(),
        )
        # Outside the app's own error middleware, so that a 500 has a request ID too.
        app = RequestLogMiddleware(create_app(context))
        # Modules and schemas are permanent; each full collection would otherwise traverse them.
        gc.collect()
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        uvicorn.run(
            app,
            host=host,
            port=port,
            workers=1,
            forwarded_allow_ips=context.config.trusted_proxies,
            log_config=None,
            access_log=False,
            server_header=False,
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SEC,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
            ws_max_size=MAX_WEBSOCKET_MESSAGE_SIZE,
        )

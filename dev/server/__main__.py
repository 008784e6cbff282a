"""The development server: the real API on a temporary database, with demo data and fake routers."""

import argparse
import signal
import socket
import sys
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from types import FrameType

import uvicorn
from starlette.middleware.cors import CORSMiddleware

from dev.server.clock import FakeRunningClock
from dev.server.controls import create_control_router
from dev.server.demo.dataset import DemoScale
from dev.server.demo.seed import seed_administrator, seed_demo_isp
from dev.server.fake_phones import start_fake_phones
from dev.server.fake_routers import start_fake_routers
from sambung.app import create_app
from sambung.config import Config
from sambung.context import create_context
from sambung.migrations.runner import migrate_database

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


class DevelopmentServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        """Always shut down gracefully: Ctrl-C arrives from the terminal and from `npm run dev`."""
        super().handle_exit(signal.SIGTERM, frame)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 chooses a free port")
    parser.add_argument("--empty", action="store_true", help="create only the administrator")
    parser.add_argument("--subscribers", type=int, default=DemoScale.subscriber_count)
    parser.add_argument("--time", type=datetime.fromisoformat, help="start the clock at this time")
    return parser.parse_args()


def serve(arguments: argparse.Namespace, data_directory: Path) -> None:
    # Bound first, so that no fake router takes the port, and early requests wait for the seeding.
    listener = socket.create_server((arguments.host, arguments.port))
    print(f"http://{arguments.host}:{listener.getsockname()[1]}", flush=True)

    clock = FakeRunningClock()
    if arguments.time:
        clock.set_time(arguments.time)
    context = create_context(Config(data_directory=data_directory, database_url=None), clock)
    migrate_database(context.database.engine)
    if arguments.empty:
        seed_administrator(context)
    else:
        seed_demo_isp(context, DemoScale(subscriber_count=arguments.subscribers))
        start_fake_phones(context)

    app = create_app(context)
    app.include_router(create_control_router(context, clock))
    app.include_router(start_fake_routers(context))
    app_with_cors = CORSMiddleware(
        app, allow_origin_regex=PREVIEW_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    DevelopmentServer(uvicorn.Config(app_with_cors, log_level="warning")).run([listener])


def main() -> None:
    # Unwinding on SIGTERM lets the temporary directory be deleted.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with TemporaryDirectory(prefix="sambung-dev-") as data_directory:
        serve(parse_arguments(), Path(data_directory))


main()

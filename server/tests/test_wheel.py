import subprocess
import sys
from pathlib import Path
from zipfile import ZipFile

import pytest

SERVER_DIRECTORY = Path(__file__).parents[1]


@pytest.fixture(scope="module")
def wheel_names(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    command = [sys.executable, "-m", "build", "--wheel", "--no-isolation"]
    subprocess.run([*command, "--outdir", output_directory, SERVER_DIRECTORY], check=True)
    (wheel_path,) = output_directory.glob("*.whl")
    with ZipFile(wheel_path) as wheel:
        return set(wheel.namelist())


def test_wheel_holds_every_module_and_migration(wheel_names):
    source_paths = SERVER_DIRECTORY.glob("sambung/**/*.py")
    source_names = {path.relative_to(SERVER_DIRECTORY).as_posix() for path in source_paths}

    assert source_names - wheel_names == set()
    assert any(name.startswith("sambung/migrations/versions/0001_") for name in wheel_names)


def test_wheel_holds_no_tests_or_demo_data(wheel_names):
    assert [name for name in wheel_names if not name.startswith("sambung")] == []

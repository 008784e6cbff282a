from sambung.scheduling import Job

ATTENDANCE_JOBS: list[Job] = []

from sambung.scheduling import Job

TRACKING_JOBS: list[Job] = []

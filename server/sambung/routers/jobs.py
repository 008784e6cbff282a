from sambung.scheduling import Job

ROUTER_JOBS: list[Job] = []

#include "compositing/render/render_schedule.hpp"

#include <gtest/gtest.h>

#include <chrono>
#include <future>

namespace cyclora {
namespace {

bool isBlocked(const std::future<bool>& call) {
  return call.wait_for(std::chrono::milliseconds(20)) == std::future_status::timeout;
}

TEST(RenderScheduleTest, RowsAboveEveryPendingTaskAreComplete) {
  RenderSchedule schedule({0, 64}, 200, 200);
  schedule.markTaskFinished(0);
  EXPECT_TRUE(schedule.waitForRows(64));
}

TEST(RenderScheduleTest, WriterWaitsForAPendingTaskThatReachesItsRows) {
  RenderSchedule schedule({0, 64}, 200, 200);
  schedule.markTaskFinished(0);
  auto waiting = std::async(std::launch::async, [&] { return schedule.waitForRows(65); });
  EXPECT_TRUE(isBlocked(waiting));

  schedule.markTaskFinished(1);

  EXPECT_TRUE(waiting.get());
}

TEST(RenderScheduleTest, NextTaskWaitsWhileTheBacklogIsTooLarge) {
  RenderSchedule schedule({0, 128}, 200, 64);
  schedule.markTaskFinished(0);
  auto waiting = std::async(std::launch::async, [&] { return schedule.waitForWriter(); });
  EXPECT_TRUE(isBlocked(waiting));

  schedule.markRowsWritten(64);

  EXPECT_TRUE(waiting.get());
}

TEST(RenderScheduleTest, AbortReleasesTheWriter) {
  RenderSchedule schedule({0}, 200, 200);
  auto waiting = std::async(std::launch::async, [&] { return schedule.waitForRows(1); });
  schedule.abort();
  EXPECT_FALSE(waiting.get());
}

}  // namespace
}  // namespace cyclora
